packages:
  - apps/*
  - packages/*
  - bench

allowBuilds:
  "@parcel/watcher": false
  unrs-resolver: false

patchedDependencies:
  # zip.js can import a custom codec by its address, and Hermes can't compile that expression.
  "@zip.js/zip.js@2.28.0": patches/@zip.js__zip.js@2.28.0.patch
  # In a browser: a damaged header never empties a database, a first launch can be cut short, full
  # storage is an ordinary error, and so is a worker that fails to download. Everywhere: a statement
  # is asked for its columns once, so none may `SELECT *` from a table that a migration alters.
  expo-sqlite@58.0.20: patches/expo-sqlite@58.0.20.patch
