import "react-native-get-random-values";
import "./src/theme/global.css";
import { registerRootComponent } from "expo";
import { App } from "./src/App";

registerRootComponent(App);
