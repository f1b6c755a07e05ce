<resources>
    <string name="app_name">Loud Years</string>
    <!-- expo-sharing announces a share with a link in this scheme. -->
    <string name="share_into_scheme" translatable="false">loudyears</string>
</resources>
