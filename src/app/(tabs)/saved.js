export { SavedWork as default } from "../../screens/saved/SavedWork.js";
