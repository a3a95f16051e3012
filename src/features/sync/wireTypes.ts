import type { RecordByTable, SyncedTable } from '../../domain/records';
import type { components, paths } from '../../shared/api/schema.generated';

type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : never;

type TableRoutes<Table extends SyncedTable> = paths[`/sync/${Table}`];

export type ServerStatus = components['schemas']['SyncStatus'];
export type Page<Table extends SyncedTable = SyncedTable> = ResponseBody<TableRoutes<Table>['get']>;
export type PushResponse = ResponseBody<TableRoutes<SyncedTable>['post']>;
export type PushResult = PushResponse['results'][number];

/** A record or a tombstone, as it travels. */
export type WireRecord<Table extends SyncedTable = SyncedTable> = Page<Table>['records'][number];

type ServerRecordByTable = {
  [Table in SyncedTable]: Omit<Extract<WireRecord<Table>, { deleted: false }>, 'deleted'>;
};

type AssertAssignable<Source extends Target, Target> = Source;

/** Fails to compile when a domain record and the server's record differ in a field or its type. */
export type RecordCompatibilityCheck = [
  AssertAssignable<ServerRecordByTable, RecordByTable>,
  AssertAssignable<RecordByTable, ServerRecordByTable>,
];
