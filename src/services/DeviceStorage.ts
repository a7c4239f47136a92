/** Small values that belong to this installation. They are outside the database, so no restore changes them. */
export interface DeviceStorage {
  getValue(key: string): string | null;
  setValue(key: string, value: string): Promise<void>;
}
