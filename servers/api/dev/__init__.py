"""Development tooling. The release does not contain or import it."""
