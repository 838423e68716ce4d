packages:
  - apps/*
  - packages/*
  - bench

allowBuilds:
  "@parcel/watcher": false
  unrs-resolver: false
