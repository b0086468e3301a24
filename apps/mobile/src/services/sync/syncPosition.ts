import { checkpointSchema } from "@trainer/shared/schemas";
import { z } from "zod";

import { RequestFailure } from "../../api/requestFailure";
import type { StoredValue, StoredValues } from "../../storage/storedValues";

const positionSchema = z.object({ cursor: z.int(), checkpoint: checkpointSchema });
type Position = z.infer<typeof positionSchema>;

const START: Position = { cursor: 0, checkpoint: null };

/** How far the device has pulled, and the latest state of the server that it has seen. */
export class SyncPosition {
  private readonly stored: StoredValue<Position>;

  constructor(values: StoredValues) {
    this.stored = values("syncPosition", positionSchema);
  }

  /** False where the device cannot tell which of its records the server has. */
  async isKnown(): Promise<boolean> {
    return (await this.stored.read()) !== null;
  }

  async read(): Promise<Position> {
    return (await this.stored.read()) ?? START;
  }

  start(): Promise<void> {
    return this.keep(START);
  }

  /** A position that is not known stays so. */
  async move(change: Partial<Position>): Promise<void> {
    await this.stored.read();
    const { value, writeFailed } = this.stored.state.get();
    const moved = value && { ...value, ...change };
    if (writeFailed || JSON.stringify(moved) !== JSON.stringify(value)) await this.keep(moved);
  }

  forget(): Promise<void> {
    return this.keep(null);
  }

  private async keep(position: Position | null): Promise<void> {
    if (!(await this.stored.set(position))) throw new RequestFailure("storage_failed");
  }
}
