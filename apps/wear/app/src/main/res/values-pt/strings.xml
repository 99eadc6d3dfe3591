<resources>
    <string name="run">Corrida</string>
    <string name="walk">Caminhada</string>
    <string name="hike">Trilha</string>
    <string name="cycle">Pedal</string>
    <string name="treadmill">Esteira</string>
    <string name="pause">Pausar</string>
    <string name="resume">Retomar</string>
    <string name="finish">Concluir</string>
    <string name="heart_rate_and_cells">%1$s bpm · Células: %2$s</string>
    <string name="waiting">Salvos, aguardando o celular: %d</string>
    <string name="no_sensors">Não é possível gravar. Confira as permissões do Stomp e encerre outros treinos.</string>
</resources>
