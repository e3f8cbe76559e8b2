import expo.modules.shareinbox.core.EnvelopeWriter
import expo.modules.shareinbox.core.ShareMessages
import expo.modules.shareinbox.core.SharePart
import expo.modules.shareinbox.core.partForFile
import expo.modules.shareinbox.core.receiveShare
import java.io.File
import java.nio.channels.FileChannel
import java.util.Base64
import java.util.Date
import java.util.UUID

/** Stands in for the share intent. See runReceiver.ts for the arguments and the input. */
fun main(arguments: Array<String>) {
  val parts = generateSequence(::readLine).map { line ->
    val (kind, encoded, mediaType) = line.split("\t")
    val value = String(Base64.getDecoder().decode(encoded))
    when (kind) {
      "link", "text" -> SharePart.Text(value)
      "title" -> SharePart.Title(value)
      "video" -> partForFile("video/mp4", "*/*") { null }
      "otherFile" -> partForFile("application/pdf", "*/*") { null }
      "unreadable" -> SharePart.Unreadable
      else -> partForFile(mediaType.ifEmpty { null }, "image/*") { File(value).inputStream() }
    }
  }
  val writer = EnvelopeWriter(File(arguments[0]), UUID.fromString(arguments[1])) { folder ->
    FileChannel.open(folder.toPath()).use { it.force(true) }
  }
  val outcome = receiveShare(parts.toList(), writer, Date(arguments[2].toLong()))
  val message = ShareMessages(arguments[3].split(",")).text(outcome)
  System.out.write("${outcome.displayMilliseconds}\n$message\n".toByteArray())
  System.out.flush()
}
