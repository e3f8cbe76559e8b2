/**
 * Entry N takes a database from version N to N + 1. Released entries never change: what users
 * stored must open in every later release.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('link', 'image', 'text', 'mixed')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    listedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    heldAt INTEGER,
    previewState TEXT NOT NULL CHECK (previewState IN ('none', 'pending', 'ok', 'failed', 'off')),
    url TEXT,
    linkKey TEXT,
    siteName TEXT,
    fetchedTitle TEXT,
    sharedTitle TEXT,
    title TEXT,
    memo TEXT NOT NULL,
    text TEXT
  ) STRICT;
  CREATE INDEX items_active ON items (listedAt, id) WHERE deletedAt IS NULL AND heldAt IS NULL;
  CREATE INDEX items_trashed ON items (deletedAt, id) WHERE deletedAt IS NOT NULL;
  CREATE INDEX items_held ON items (heldAt, id) WHERE heldAt IS NOT NULL;
  CREATE INDEX items_by_link ON items (linkKey) WHERE linkKey IS NOT NULL;
  CREATE INDEX items_awaiting_preview ON items (listedAt) WHERE previewState = 'pending';

  CREATE TABLE images (
    itemId TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    filePath TEXT NOT NULL,
    thumbnailPath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    ocrState TEXT NOT NULL CHECK (ocrState IN ('none', 'queued', 'done', 'failed')),
    ocrText TEXT,
    PRIMARY KEY (itemId, position)
  ) STRICT;

  -- The unread images of active items. Items are only ever replaced whole, so one trigger is enough.
  CREATE TABLE ocr_line (
    itemId TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
    position INTEGER NOT NULL,
    ocrState TEXT NOT NULL,
    listedAt INTEGER NOT NULL,
    PRIMARY KEY (itemId, position)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX ocr_line_order ON ocr_line (ocrState DESC, listedAt DESC, itemId, position);
  CREATE TRIGGER join_ocr_line AFTER INSERT ON images WHEN new.ocrState IN ('none', 'queued') BEGIN
    INSERT INTO ocr_line SELECT id, new.position, new.ocrState, listedAt FROM items
    WHERE id = new.itemId AND deletedAt IS NULL AND heldAt IS NULL;
  END;
  CREATE TABLE ocr_attempts (imageId TEXT NOT NULL) STRICT;

  CREATE TABLE preview_images (
    itemId TEXT PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    thumbnailPath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT,
    icon TEXT NOT NULL,
    position INTEGER NOT NULL,
    builtIn INTEGER NOT NULL
  ) STRICT;
  INSERT INTO tags VALUES
    ('want-to-go', NULL, 'location', 0, 1),
    ('want-to-eat', NULL, 'restaurant', 1, 1),
    ('want-to-give', NULL, 'gift', 2, 1),
    ('want-to-buy', NULL, 'cart', 3, 1),
    ('want-to-read', NULL, 'book', 4, 1),
    ('want-to-watch', NULL, 'film', 5, 1);

  CREATE TABLE item_tags (
    itemId TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags,
    -- Null unless the item is active, so that a tag's page is read straight off the index.
    listedAt INTEGER,
    PRIMARY KEY (itemId, tagId)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX item_tags_by_tag ON item_tags (tagId, listedAt, itemId);

  CREATE TABLE done_marks (
    itemId TEXT NOT NULL,
    tagId TEXT NOT NULL,
    doneAt INTEGER NOT NULL,
    PRIMARY KEY (itemId, tagId),
    FOREIGN KEY (itemId, tagId) REFERENCES item_tags ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE gifts (
    itemId TEXT PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    recipientNickname TEXT NOT NULL,
    budgetMemo TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE resurfacing (
    itemId TEXT PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    lastShownAt INTEGER,
    snoozedUntil INTEGER,
    excluded INTEGER NOT NULL,
    dueAt INTEGER,
    rank TEXT
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX resurfacing_line ON resurfacing (rank, itemId, dueAt) WHERE rank IS NOT NULL;
  CREATE INDEX resurfacing_due ON resurfacing (dueAt) WHERE dueAt IS NOT NULL;
  CREATE INDEX resurfacing_shown ON resurfacing (lastShownAt) WHERE lastShownAt IS NOT NULL;

  CREATE TABLE todays_set (
    day TEXT PRIMARY KEY,
    itemIds TEXT NOT NULL,
    shown INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE search_keys (
    listedAt INTEGER NOT NULL,
    itemId TEXT NOT NULL UNIQUE REFERENCES items ON DELETE CASCADE,
    keys TEXT NOT NULL,
    PRIMARY KEY (listedAt, itemId)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE taken_envelopes (id TEXT PRIMARY KEY, itemId TEXT NOT NULL) STRICT, WITHOUT ROWID;

  CREATE TABLE loose_files (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  CREATE TABLE settings (
    linkPreview INTEGER NOT NULL,
    weeklyReview INTEGER NOT NULL,
    reviewWeekday INTEGER NOT NULL CHECK (reviewWeekday BETWEEN 1 AND 7),
    reviewTime TEXT NOT NULL CHECK (reviewTime GLOB '[0-2][0-9]:[0-5][0-9]' AND reviewTime < '24'),
    proOwned INTEGER NOT NULL,
    searchIndexVersion INTEGER NOT NULL,
    lastExportAt INTEGER
  ) STRICT;
  INSERT INTO settings VALUES (1, 0, 1, '10:00', 0, 0, NULL);
  `,
]
