export { freshDatabase } from "./database";
export { client, testApp, wire, PASSWORD } from "./app";
export { startStandIn } from "./stand-in";
