import { getRandomValues, randomUUID } from "node:crypto";
import { doubleNativeModule } from "../support/native";

doubleNativeModule("ExpoCrypto", { getRandomValues, randomUUID });
