/** Another tab of the browser preview has the database open. */
export class DatabaseInUseError extends Error {}
