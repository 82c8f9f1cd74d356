<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel.css" />
    <title>Sixstem preview</title>
  </head>
  <body>
    <iframe title="Phone" allow="autoplay"></iframe>
    <aside>
      <h1>Sixstem preview</h1>
      <p>The phone's screens, with browser stand-ins for its services.</p>
      <label><input type="checkbox" name="isServerFake" /> Fake server</label>
      <label><input type="checkbox" name="isOnline" /> Online</label>
      <label
        ><input type="checkbox" name="isForeground" /> In the foreground</label
      >
      <label><input type="checkbox" name="isStorageLow" /> Low storage</label>
      <button type="button">Load sample library</button>
    </aside>
    <script type="module" src="./panel.ts"></script>
  </body>
</html>
