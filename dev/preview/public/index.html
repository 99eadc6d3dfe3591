<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stomp preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
      }
      #root.desk {
        gap: 32px;
        justify-content: center;
        align-items: flex-start;
        box-sizing: border-box;
        padding: 16px;
        overflow: auto;
        background: #23272f;
        color: #f3f5f7;
        color-scheme: dark;
        font:
          14px system-ui,
          sans-serif;
      }
      .desk iframe {
        flex: none;
        border: 8px solid #000;
        border-radius: 8px;
        color-scheme: light dark;
      }
      .desk aside {
        columns: 2 280px;
        max-width: 640px;
      }
      .desk section {
        break-inside: avoid;
        display: grid;
        gap: 8px;
        margin-bottom: 12px;
        padding: 12px;
        border-radius: 12px;
        background: #191e26;
        overflow-wrap: anywhere;
      }
      .desk h2,
      .desk p {
        margin: 0;
        font-size: 14px;
      }
      .desk label {
        display: flex;
        gap: 8px;
        justify-content: space-between;
        align-items: center;
      }
      .desk input[type="file"] {
        width: 180px;
      }
      .desk a {
        color: #b8f135;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
