"""Fails if a phone bundle's source map lists a file of dev/ or test/. Run from the root."""

import json
import sys
from pathlib import Path

for map_path in sys.argv[1:]:
    sources = json.loads(Path(map_path).read_text())["sources"]
    # Metro lists paths relative to the project root with a leading slash, or absolute paths.
    paths = [source.removeprefix(str(Path.cwd())).lstrip("/") for source in sources]
    if not any(path.startswith("src/") for path in paths):
        sys.exit(f"{map_path} lists no file of src/, so its path format is not the expected one.")
    if forbidden_paths := [path for path in paths if path.startswith(("dev/", "test/"))]:
        sys.exit(f"{map_path} lists development files: {', '.join(forbidden_paths)}")
    print(f"{map_path}: {len(paths)} sources, none from dev/ or test/.")
