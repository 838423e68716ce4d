packages:
  - apps/*
  - packages/*
  - bench

allowBuilds:
  "@parcel/watcher": false
  unrs-resolver: false

patchedDependencies:
  # In a browser, a new row of a covered list measures 0 by 0. Legend List takes that for its height,
  # and draws row after row to fill the screen, until React stops it with error 185. The patch ignores
  # that measurement. It can go when e2e/covered-list.spec.ts passes without it.
  "@legendapp/list@3.9.3": patches/@legendapp__list@3.9.3.patch
  # zip.js can import a custom codec by its address, and Hermes can't compile that expression.
  # The patch can go when `npm test -- bundles` passes without it.
  "@zip.js/zip.js@2.28.0": patches/@zip.js__zip.js@2.28.0.patch

  # This patch changes only the browser's half of expo-sqlite. It has four concerns, and each can go
  # when the library passes that concern's tests without it.
  #
  # In AccessHandlePoolVFS.js, tested by scripts/web-file-system.test.ts:
  # - The library empties a file whose header is damaged, which would erase the diary.
  #   The patch keeps the data, and gives it a new header.
  # - The library makes its pool of files only when there are none, so a first launch that is cut
  #   short leaves too few for good. The patch fills the pool at every launch.
  # - When storage is full the library throws through SQLite, which then refuses every statement.
  #   The patch returns SQLite's own "disk is full" error.
  #
  # In SQLiteModule.ts and WorkerChannel.ts, tested by e2e/static-site.spec.ts:
  # - The library waits for ever for a worker that failed to download.
  #   The patch fails the call, so that the app can offer to try again.
  expo-sqlite@58.0.20: patches/expo-sqlite@58.0.20.patch
