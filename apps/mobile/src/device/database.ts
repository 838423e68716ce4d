// A phone runs one copy of the app, so there is nothing to claim before connecting.
export { connectToSqlite as connectToDatabase } from "./sqlite";
