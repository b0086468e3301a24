const ROLES = [
  "button",
  "link",
  "tab",
  "radio",
  "checkbox",
  "switch",
  "slider",
  "option",
  "combobox",
  "menuitem",
  "gridcell"
];

/** Selects everything that has a control's role. */
export const CONTROL = [
  "button",
  "a[href]",
  "input",
  "textarea",
  "select",
  ...ROLES.map((role) => `[role=${role}]`)
].join(", ");
