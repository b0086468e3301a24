import { requestSender } from "@/api/sendRequest";
import { SERVER_URL } from "@/api/serverUrl";
import { deviceStore } from "@/storage/deviceStore";
import { secretStore } from "@/storage/secretStore";
import { tokenVaultOf } from "@/storage/tokenVault";

import { newId } from "../newId";
import type { Device } from "./signInState";

export const thisDevice: Device = {
  store: deviceStore,
  vault: tokenVaultOf(secretStore),
  send: requestSender(SERVER_URL, (url, init) => fetch(url, init)),
  now: () => Date.now(),
  newId
};
