<!doctype html>
<meta charset="utf-8" />
<title>Stillscope corpus run</title>
<link rel="icon" href="data:," />
<script type="module">
  import {loadBundle} from './loadBundle.js';

  window.bundlePromise = loadBundle('dev/corpus');
</script>
