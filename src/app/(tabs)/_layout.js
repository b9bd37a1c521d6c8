export { TabScreens as default } from "../../screens/tabs/TabBar.js";
