import "./src/platform/runtime";
import "./global.css";
import { registerRootComponent } from "expo";
import { App } from "./App";

registerRootComponent(App);
