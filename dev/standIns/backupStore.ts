export { deviceBackupStore as previewBackupStore } from "../../src/storage/deviceBackupStore";
