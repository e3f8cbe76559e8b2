import { wipePhone } from "@/testing/phone/phoneState"
import { testSqlConnection } from "./sqlConnection.contract"
import { connectToSqlite } from "./sqlite"

beforeEach(wipePhone)

testSqlConnection(connectToSqlite)
