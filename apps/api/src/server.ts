import { startServer } from "./startServer";

await startServer(process.env);
