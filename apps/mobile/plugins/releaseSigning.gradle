// Signs release builds with the developer's keystore. Expo's template would use its public debug key.
def propertyNames = ['ATRIO_KEYSTORE_FILE', 'ATRIO_KEYSTORE_PASSWORD', 'ATRIO_KEY_ALIAS', 'ATRIO_KEY_PASSWORD']
def missingNames = propertyNames.findAll { !project.findProperty(it) }

if (missingNames.isEmpty()) {
    def releaseSigning = android.signingConfigs.create('release')
    releaseSigning.storeFile = project.file(project.property('ATRIO_KEYSTORE_FILE'))
    releaseSigning.storePassword = project.property('ATRIO_KEYSTORE_PASSWORD')
    releaseSigning.keyAlias = project.property('ATRIO_KEY_ALIAS')
    releaseSigning.keyPassword = project.property('ATRIO_KEY_PASSWORD')
    android.buildTypes.release.signingConfig = releaseSigning
} else {
    android.buildTypes.release.signingConfig = null
    // Debug builds evaluate this script too, and need no keystore.
    gradle.taskGraph.whenReady { graph ->
        if (graph.hasTask(':app:packageRelease') || graph.hasTask(':app:bundleRelease')) {
            throw new GradleException(
                "A release build needs the Gradle properties ${missingNames.join(', ')}. See docs/development/releasing.md."
            )
        }
    }
}
