packages:
  - apps/*
  - packages/*
  - e2e
  - bench

# Metro's icon assets and Reanimated's Jest resolver both need a flat node_modules.
nodeLinker: hoisted

onlyBuiltDependencies:
  - esbuild
  - node

ignoredBuiltDependencies:
  - '@parcel/watcher'
