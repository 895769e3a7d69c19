"""Prints the table with which the app's search folds Han characters as the server's search does.

The table derives from OpenCC (Apache-2.0). `npm run generate:han-variants` writes it.
"""

import json

from forkroll.core.search_text import normalize_search_text

CJK_UNIFIED_IDEOGRAPHS = range(0x4E00, 0xA000)


def build_variant_table() -> dict[str, str]:
    """Returns two strings of equal length, in which each character is one UTF-16 code unit."""
    simplified_forms = {
        chr(code): simplified
        for code in CJK_UNIFIED_IDEOGRAPHS
        if (simplified := normalize_search_text(chr(code))) != chr(code)
        and ord(simplified) in CJK_UNIFIED_IDEOGRAPHS
    }
    return {"variants": "".join(simplified_forms), "simplified": "".join(simplified_forms.values())}


if __name__ == "__main__":
    print(json.dumps(build_variant_table(), ensure_ascii=False, indent=2))
