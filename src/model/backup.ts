export type Backup = {
  id: string;
  createdAt: number;
  sizeBytes: number;
  deviceName: string;
  schemaVersion: number;
};
