packages:
  - apps/*
  - packages/*
  - bench

allowBuilds:
  "@parcel/watcher": false
  unrs-resolver: false

# zip.js can import a custom codec by its address, and Hermes can't compile that expression.
patchedDependencies:
  "@zip.js/zip.js@2.28.0": patches/@zip.js__zip.js@2.28.0.patch
