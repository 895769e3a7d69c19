<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Forkroll</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/device.css" />
  <div id="root"></div>
  <div id="banners"></div>
  <div class="system-bar status-bar"></div>
  <div class="system-bar home-indicator"></div>
  <script src="/apps/mobile/dev/index.bundle?platform=web&dev=true&lazy=false" defer></script>
</html>
