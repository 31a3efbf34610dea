export function appendRackLocation(label: string, rackLocation: string | null): string {
  return rackLocation === null ? label : `${label} · ${rackLocation}`;
}
