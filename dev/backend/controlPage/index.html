<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rackyield controls</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <h1>Rackyield controls</h1>
      <p id="status"></p>
    </header>
    <p id="error" role="alert" hidden></p>
    <p id="progress" role="status" hidden>Waiting for the server to poll…</p>
    <main>
      <section class="wide">
        <h2>Account</h2>
        <div id="account"></div>
      </section>
      <section>
        <h2>Marketplace responses</h2>
        <div id="failures"></div>
      </section>
      <section>
        <h2>Faults of the whole marketplace</h2>
        <div id="faults"></div>
      </section>
      <section>
        <h2>Store</h2>
        <div id="billing"></div>
      </section>
      <section>
        <h2>Notifications</h2>
        <div id="push"></div>
      </section>
    </main>
  </body>
</html>
