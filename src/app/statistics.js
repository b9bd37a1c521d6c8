import { toolRoute } from "../screens/tools/toolRoute.js";

export default toolRoute("statistics");
