const RING = "M12 3a9 9 0 1 0 0 18a9 9 0 1 0 0-18Z";

/** Outlines on a 24 by 24 grid. */
export const ICON_PATHS = {
  train: "M12 3c3 4 8 6 8 10a4 4 0 0 1-8 1a4 4 0 0 1-8-1c0-4 5-6 8-10ZM12 14v7M9 21h6",
  hands: "M11 3h8a1 1 0 0 1 1 1v13a1 1 0 0 1-1 1h-8a1 1 0 0 1-1-1V4a1 1 0 0 1 1-1ZM10 6L3.5 8l4 13l8.5-3",
  calendar: "M5 5h14a1 1 0 0 1 1 1v13a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V6a1 1 0 0 1 1-1ZM4 10h16M8 3v4M16 3v4",
  coach:
    "M5 4h14a1 1 0 0 1 1 1v10a1 1 0 0 1-1 1h-8l-4 4v-4H5a1 1 0 0 1-1-1V5a1 1 0 0 1 1-1ZM8 12l3-3l2 2l3-3",
  person: "M12 4a4 4 0 1 0 0 8a4 4 0 1 0 0-8ZM4 21c1-4 4-6 8-6s7 2 8 6",
  back: "M15 5l-7 7l7 7",
  forward: "M9 5l7 7l-7 7",
  down: "M6 9l6 6l6-6",
  close: "M6 6l12 12M18 6L6 18",
  plus: "M12 5v14M5 12h14",
  minus: "M5 12h14",
  check: "M5 13l4 4L19 7",
  lock: "M6 11h12v9H6ZM8 11V8a4 4 0 0 1 8 0v3",
  search: "M11 4a7 7 0 1 0 0 14a7 7 0 1 0 0-14ZM16 16l5 5",
  filter: "M4 6h16M7 12h10M10 18h4",
  info: `${RING}M12 11v6M12 7.5v.1`,
  warning: "M12 4L2.5 20h19ZM12 10v4M12 17v.1",
  more: "M5 11.5v1M12 11.5v1M19 11.5v1",
  play: "M8 5v14l11-7Z",
  pause: "M8 5v14M16 5v14",
  skipBack: "M6 5v14M18 5l-8 7l8 7",
  skipForward: "M18 5v14M6 5l8 7l-8 7",
  fast: "M5 6l6 6l-6 6M13 6l6 6l-6 6",
  backspace: "M9 5h11a1 1 0 0 1 1 1v12a1 1 0 0 1-1 1H9l-6-7ZM12 9.5l5 5M17 9.5l-5 5",
  keyboard: "M3 6h18v12H3ZM7 10h.1M10.5 10h.1M14 10h.1M17.5 10h.1M8 14.5h8",
  undo: "M9 5L4 10l5 5M4 10h11a5 5 0 0 1 0 10h-3",
  edit: "M4 20l1-5L16 4l4 4L9 19ZM14 6l4 4",
  trash: "M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13",
  share: "M12 15V3M8 7l4-4l4 4M7 11H5v9h14v-9h-2",
  bookmark: "M6 4h12v17l-6-4l-6 4Z",
  flag: "M5 21V4h13l-3 4l3 4H5",
  eye: "M2 12c5-9 15-9 20 0c-5 9-15 9-20 0ZM12 9.5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 1 0 0-5Z",
  globe: `${RING}M3 12h18M12 3c-5 5-5 13 0 18M12 3c5 5 5 13 0 18`,
  chart: "M4 4v16h16M8 15l4-5l3 3l5-7",
  grid: "M4 4h16v16H4ZM4 9.3h16M4 14.7h16M9.3 4v16M14.7 4v16",
  target: `${RING}M12 8a4 4 0 1 0 0 8a4 4 0 1 0 0-8Z`,
  trophy: "M7 4h10v6a5 5 0 0 1-10 0ZM7 6H4c0 3 1 5 3 5M17 6h3c0 3-1 5-3 5M12 15v5M8 20h8",
  sync: "M20 11a8 8 0 0 0-14-4L4 9M4 4v5h5M4 13a8 8 0 0 0 14 4l2-2M20 20v-5h-5"
} as const;

export type IconName = keyof typeof ICON_PATHS;
