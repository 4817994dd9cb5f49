// The platform-free core as a module of the Android build. keyboard/tools/buildKotlin.mjs
// compiles the same sources, with the tests and the command-line tool, without Gradle.
apply plugin: "java-library"
apply plugin: "org.jetbrains.kotlin.jvm"

kotlin {
    jvmToolchain(17)
}

sourceSets {
    test {
        // The tests depend on the command-line tool and the emulators; `npm run test:keyboard` runs them.
        kotlin.srcDirs = []
    }
}

dependencies {
    api("com.google.code.gson:gson:2.10.1")
}
