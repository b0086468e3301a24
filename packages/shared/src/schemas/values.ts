import { POSITIONS, STAGES } from "@trainer/engine/betting";
import { z } from "zod";

import { LIMITS } from "./limits";

export const MAX_SEATS = 9;

/** Lower case, as PostgreSQL returns it: ids are compared as text. */
export const idSchema = z.guid().toLowerCase();
/** As `toISOString` writes it, so that times sort as text. */
export const instantSchema = z.iso
  .datetime({ precision: 3 })
  .refine((instant) => instant >= "1970", "invalid");
/** A calendar day, which belongs to no time zone. */
export const daySchema = z.iso.date();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const moneySchema = z.string().regex(/^\d{1,12}\.\d{2}$/);
export const nameSchema = z.string().trim().min(1, "required").max(LIMITS.nameLength, "too_long");
export const notesSchema = z.string().max(LIMITS.notesLength, "too_long");

export const chipsSchema = z.int().min(0).max(LIMITS.chips);
export const playerCountSchema = z.int().min(1).max(LIMITS.players);
export const seatSchema = z.int().min(0).lt(MAX_SEATS);
export const tableMaxSchema = z.int().min(2).max(MAX_SEATS);
export const positionSchema = z.enum(POSITIONS);
export const stageSchema = z.enum(STAGES);
/** "x" stands for a forgotten suit. */
export const cardSchema = z.string().regex(/^[2-9TJQKA][cdhsx]$/);
