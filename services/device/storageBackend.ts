import AsyncStorage from "@react-native-async-storage/async-storage";
import { asyncStorageBackend } from "./asyncStorageBackend";

export const storageBackend = asyncStorageBackend(AsyncStorage);
