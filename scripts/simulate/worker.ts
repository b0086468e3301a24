// A child process that plays each batch it is sent and sends back the tally.
import { playBatch, type Batch } from "./batch";

process.on("message", (batch: Batch) => process.send?.(playBatch(batch)));
