import { registerRootComponent } from "expo";
import { Launch } from "@/app/Launch";

registerRootComponent(Launch);
