"""The association files with which iOS and Android open this server's links in the app."""

from fastapi import APIRouter

from forkroll.core.injection import AppSettings

APP_ID = "app.forkroll"
# AndroidManifest.xml lists the same paths.
APP_LINK_PATHS = ("/join/*", "/meal/*")

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> dict[str, object]:
    """Names no app until APPLE_TEAM_ID is set."""
    app = {
        "appIDs": [f"{settings.apple_team_id}.{APP_ID}"],
        "components": [{"/": path} for path in APP_LINK_PATHS],
    }
    return {"applinks": {"details": [app] if settings.apple_team_id else []}}


@router.get("/assetlinks.json")
async def get_android_association(settings: AppSettings) -> list[dict[str, object]]:
    """Names no app until ANDROID_CERTIFICATE_FINGERPRINTS is set."""
    fingerprints = settings.android_certificate_fingerprints
    if not fingerprints:
        return []
    target = {
        "namespace": "android_app",
        "package_name": APP_ID,
        "sha256_cert_fingerprints": fingerprints.upper().replace(",", " ").split(),
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
