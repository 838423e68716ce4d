import { registerRootComponent } from "expo";
import { App } from "./src/app/App";
import { prepareHost } from "./src/device/lifecycle/host";

prepareHost();
registerRootComponent(App);
