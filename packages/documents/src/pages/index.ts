export { layOut } from "./layOut";
export type { Printout } from "./marks";
