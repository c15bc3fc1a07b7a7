import AsyncStorage from "@react-native-async-storage/async-storage";
import { asyncStorageShelf } from "./asyncStorageShelf";

export const deviceShelf = asyncStorageShelf(AsyncStorage);
