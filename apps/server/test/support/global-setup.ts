export { assertDatabaseServerReachable as setup } from '../../dev/database-server.ts';
