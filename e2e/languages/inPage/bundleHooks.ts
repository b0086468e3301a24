// Watches Metro define the app's modules, so that the app needs no code of its own for the walk.
type Module = { exports: Record<string, unknown> };
type Factory = (...parameters: unknown[]) => void;
type Define = (factory: Factory, id: number, dependencies: unknown) => void;

const MODULE_PARAMETER = 4;
const loaded: Module[] = [];

/** `swaps` maps the JSON of a namespace to what the app should get in its place. */
export function watchModules(swaps: Record<string, Module["exports"]>): void {
  const swapping = Object.keys(swaps).length > 0;
  let define: Define;
  const watchedDefine: Define = (factory, id, dependencies) => {
    const watchedFactory: Factory = (...parameters) => {
      factory(...parameters);
      const module = parameters[MODULE_PARAMETER] as Module;
      loaded.push(module);
      if (swapping && /^function\([^)]*\)\{\w+\.exports=\{/.test(String(factory))) {
        module.exports = swaps[JSON.stringify(module.exports)] ?? module.exports;
      }
    };
    define(watchedFactory, id, dependencies);
  };
  Object.defineProperty(globalThis, "__d", {
    get: () => define && watchedDefine,
    set: (metroDefine) => (define = metroDefine)
  });
}

interface Fiber {
  elementType: unknown;
  memoizedProps: Record<string, unknown> | null;
  return: Fiber | null;
}

/** React's nodes from this element up to the root, through portals too. */
export function fibersAbove(element: Element): Fiber[] {
  const key = Object.keys(element).find((name) => name.startsWith("__reactFiber$"));
  const fibers: Fiber[] = [];
  for (let fiber = key && Reflect.get(element, key); fiber; fiber = fiber.return) fibers.push(fiber);
  return fibers;
}

/** Which of these exported components draw the element. Their own names are minified away. */
export function componentsAbove(element: Element, names: string[]): string[] {
  const types = new Set(fibersAbove(element).map((fiber) => fiber.elementType));
  return names.filter((name) => loaded.some(({ exports }) => exports?.[name] && types.has(exports[name])));
}
