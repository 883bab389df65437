<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta
    name="viewport"
    content="width=device-width, initial-scale=1, viewport-fit=cover"
  />
  <title>Fanfold preview</title>
  <link rel="icon" href="data:," />
  <style>
    @font-face {
      font-family: NotoSans-Regular;
      src: url(/assets/assets/fonts/NotoSans-Regular.ttf);
    }
    @font-face {
      font-family: NotoSans-SemiBold;
      src: url(/assets/assets/fonts/NotoSans-SemiBold.ttf);
    }
    @font-face {
      font-family: NotoSans-Bold;
      src: url(/assets/assets/fonts/NotoSans-Bold.ttf);
    }
    html,
    body,
    #root {
      height: 100%;
      margin: 0;
      overflow: hidden;
    }
    body {
      background: #dddfec;
    }
    #root {
      display: flex;
      max-width: 430px;
      margin: 0 auto;
    }
    input,
    textarea {
      outline: none;
    }
    /* A multiline input grows with its text, as on a phone. */
    textarea {
      field-sizing: content;
    }
    /* Text shrinks below its longest word, as on a phone. */
    [dir='auto'] {
      overflow-wrap: anywhere !important;
    }
    /* react-native-web ignores thumbColor while a switch is on. */
    div:has(+ [role='switch']) {
      background-color: #fff !important;
    }
    * {
      scrollbar-width: none;
    }
  </style>
  <div id="root"></div>
  <script src="/dev/index.bundle?platform=web&dev=true"></script>
</html>
