<!doctype html>
<!--
  Expo serves this file at "/" and inserts the phone entry before a closing body tag.
  The tag is omitted, which HTML allows, because the phone entry cannot run in a browser.
-->
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Forkroll preview</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/preview.css" />
  <iframe title="Forkroll" src="/device.html" allow="clipboard-read; clipboard-write"></iframe>
  <aside id="panel" aria-label="Development panel">
    <p>Bundling the app. The first bundle takes about a minute.</p>
  </aside>
</html>
