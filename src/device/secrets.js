export {
  getItemAsync as readSecret,
  setItemAsync as writeSecret,
  deleteItemAsync as removeSecret,
} from "expo-secure-store";
