<!DOCTYPE html>
<html lang="en">
  <title>Partwise</title>
  <link rel="icon" href="data:," />
  <p>The preview is open in another tab. <a href="/preview">Use it here</a></p>
</html>
