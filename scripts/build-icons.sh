#!/usr/bin/env bash
# Renders the app's PNG icons from logo.svg. Needs rsvg-convert (librsvg).
set -euo pipefail
cd "$(dirname "$0")/../src/assets/images"

logo_shapes=$(sed -E 's#</?svg[^>]*>##g' logo.svg)
hero_background='
  <linearGradient id="hero" x2="1" y2="1">
    <stop stop-color="#BF360C"/><stop offset=".5" stop-color="#D23C0A"/><stop offset="1" stop-color="#F4511E"/>
  </linearGradient>
  <rect width="48" height="48" fill="url(#hero)"/>'

# render_png FILE SIZE_PIXELS LOGO_SCALE [BACKGROUND]
render_png() {
  rsvg-convert --width "$2" --height "$2" --output "$1" <<SVG
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">${4:-}
  <g fill="#FFFFFF" transform="translate(24 24) scale($3) translate(-24 -24)">$logo_shapes</g>
</svg>
SVG
}

render_png icon.png 1024 0.72 "$hero_background"
# Launchers mask an adaptive icon to a circle of 61% of its width at the smallest.
render_png adaptive-icon.png 1024 0.52
render_png notification-icon.png 96 1
render_png splash-icon.png 512 1
