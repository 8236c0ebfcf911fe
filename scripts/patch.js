import { patchLibraries } from "./steps.js";

patchLibraries();
