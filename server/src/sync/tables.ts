export interface SyncTables {
  tombstones: {userId: string; recordId: string};
}
