#!/bin/sh
# Draws the icon, splash image and favicon from mark.svg. Needs Chromium and ImageMagick.
set -eu
cd "$(dirname "$0")"
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT

page=$(npx tsx -e "console.log(require('../src/theme').color.page)")
echo "<body style='margin:0'><img src='file://$PWD/mark.svg' width='1024'>" >"$work/mark.html"
sandbox=
[ "$(id -u)" = 0 ] && sandbox=--no-sandbox
"${CHROMIUM:-chromium}" --headless --disable-gpu --disable-background-networking \
  --disable-component-update --no-first-run $sandbox --user-data-dir="$work/profile" \
  --default-background-color=00000000 --window-size=1200,1300 \
  --screenshot="$work/page.png" "$work/mark.html" 2>/dev/null
convert "$work/page.png" -crop 1024x1024+0+0 +repage "$work/mark.png"

# The App Store refuses an icon that has an alpha channel.
convert "$work/mark.png" -background "$page" -flatten -strip PNG24:icon.png
convert "$work/mark.png" -resize 600x600 -strip splash.png
convert icon.png -gravity center -crop 860x860+0+0 +repage -resize 48x48 -strip favicon.png
