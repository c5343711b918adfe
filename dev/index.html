<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Partwise</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/browser/page.css" />
    <link rel="stylesheet" href="/dev/browser/systemDialog.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash-screen">
      <h1>Partwise</h1>
      <p>Loading the preview. The first build takes about a minute.</p>
    </div>

    <dialog id="media-picker" aria-label="File picker">
      <form method="dialog">
        <p>On a phone, the system picker opens here.</p>
        <button name="demo" value="demo"></button>
        <label>Choose a file…<input name="file" type="file" /></label>
        <button value="cancel">Cancel</button>
      </form>
    </dialog>

    <dialog id="permission-settings" aria-label="Permission settings">
      <form method="dialog">
        <p>
          On a phone, Settings opens here. In a browser, allow the microphone
          and camera in the site settings beside the address bar.
        </p>
        <button>Done</button>
      </form>
    </dialog>

    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
