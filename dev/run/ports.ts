export const HOST = '127.0.0.1';

const PORTS = { app: 5173, builtApp: 4173 };

/** Set PORT_OFFSET to run two checkouts side by side. */
export function portFor(name: keyof typeof PORTS): number {
  return PORTS[name] + Number(process.env.PORT_OFFSET ?? 0);
}
