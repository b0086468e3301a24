// Reads the app's routes and sheets from its files, so that a new one cannot skip the walk.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const NOT_FOUND = "/+not-found";

const componentFiles = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx"))
    .map((file) => file.replaceAll(path.sep, "/"));

/** Such as "/hand/[id]". */
export function findRoutes(folder: string): string[] {
  return componentFiles(folder)
    .filter((file) => !file.endsWith("_layout.tsx"))
    .map((file) => `/${file}`.replace(/\/\([^)]*\)/g, "").replace(/(\/index)?\.tsx$/, "") || "/");
}

export function routeAt(pathname: string, routes: string[]): string {
  if (routes.includes(pathname)) return pathname;
  const matches = (route: string): boolean =>
    new RegExp(`^${route.replace(/\[.*?\]/g, "[^/]+")}$`).test(pathname);
  return routes.filter((route) => route.includes("[")).find(matches) ?? NOT_FOUND;
}

export interface SheetFile {
  file: string;
  components: string[];
}

/** Every file that is named as a sheet or draws one. */
export function findSheets(folder: string): SheetFile[] {
  return componentFiles(folder).flatMap((file) => {
    const source = readFileSync(path.join(folder, file), "utf8");
    const isSheet = file.endsWith("Sheet.tsx") || /<(Confirm)?Sheet\b/.test(source);
    const components = [...source.matchAll(/export (?:function|const) ([A-Z]\w+)/g)].map(([, name]) => name);
    return isSheet ? [{ file, components }] : [];
  });
}

export function createVisitLog(routes: string[], sheets: SheetFile[]) {
  const visited = new Set<string>();
  return {
    sheetComponents: sheets.flatMap(({ components }) => components),
    /** An open sheet covers its screen, so that checkpoint counts for the sheet alone. */
    record(pathname: string, openComponents: string[]): void {
      if (openComponents.length === 0) visited.add(routeAt(pathname, routes));
      openComponents.forEach((name) => visited.add(name));
    },
    unvisited: (): string[] => [
      ...routes.filter((route) => !visited.has(route)),
      ...sheets
        .filter(({ components }) => !components.some((name) => visited.has(name)))
        .map(({ file }) => file)
    ]
  };
}
export type VisitLog = ReturnType<typeof createVisitLog>;
